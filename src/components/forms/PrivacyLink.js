import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { fetchPrivacyUrl } from '../../redux/account/server';
import { useAppDispatch } from '../../redux/hooks';
import { Button } from '../ui/Button';

/** Shows once the server has named a policy. With no network the link would lead nowhere. */
export function PrivacyLink() {
  const dispatch = useAppDispatch();
  const [url, setUrl] = useState(/** @type {string | undefined} */ (undefined));
  useEffect(() => void dispatch(fetchPrivacyUrl()).then(setUrl, () => {}), [dispatch]);
  return url && <Button kind="link" label="Privacy policy" onPress={() => Linking.openURL(url)} />;
}
