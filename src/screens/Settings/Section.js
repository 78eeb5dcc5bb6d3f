import { Card } from '../../components/Card';
import { Text } from '../../components/Text';

/** @param {import('react').PropsWithChildren<{ title: string }>} props */
export const Section = ({ title, children }) => (
  <Card>
    <Text role="heading" aria-level={2} type="strong">
      {title}
    </Text>
    {children}
  </Card>
);
