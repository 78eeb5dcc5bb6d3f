import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';

/** @param {import('react').PropsWithChildren<{ title: string }>} props */
export const Section = ({ title, children }) => (
  <Card>
    <Text role="heading" aria-level={2} type="strong">
      {title}
    </Text>
    {children}
  </Card>
);
