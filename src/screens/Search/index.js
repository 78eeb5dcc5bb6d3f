import { Screen } from '../../components/shell/Screen';

export function Search() {
  return <Screen title="Search" />;
}
