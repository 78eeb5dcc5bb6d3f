import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../redux/hooks';
import { selectReviewWeek } from '../../redux/selectors/review';
import { daySpan } from '../ui/format';
import { Icon } from '../ui/Icon';
import { CardSlice, Row } from '../ui/Row';
import { Text } from '../ui/Text';

export function ReviewLink() {
  const navigation = useAppNavigation();
  const { first, last } = useAppSelector(selectReviewWeek);
  return (
    <CardSlice isFirst isLast>
      <Row
        title="Weekly review"
        leading={<Icon name="review" color="accent" />}
        aside={
          <>
            <Text type="detail">{daySpan(first, last)}</Text>
            <Icon name="forward" size={18} />
          </>
        }
        onPress={() => navigation.navigate('Review')}
      />
    </CardSlice>
  );
}
