import { openUrl } from '../../utils/openUrl';
import Button from '../ui/Button';
import Notice from '../ui/Notice';

function dialEmergencyNumber(): void {
  openUrl('tel:112', 'This device cannot make calls. Dial 112 on a phone.');
}

export default function EmergencyNotice() {
  return (
    <Notice
      tone="warning"
      message="This is not an emergency service."
      trailing={
        <Button
          label="Call 112"
          variant="secondary"
          size="compact"
          onPress={dialEmergencyNumber}
        />
      }
    />
  );
}
