import { Card } from './Card';
import { InfoSection } from './InfoSection';

/** A standalone warning about the app's own state. */
export function Notice(props) {
  return (
    <Card role="alert" backgroundColor="warningContainer">
      <InfoSection icon="warning-amber" iconColor="warning" {...props} />
    </Card>
  );
}
