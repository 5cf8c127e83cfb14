import { ActionPage } from '../../components/ActionPage';
import { Card } from '../../components/Card';
import { InfoSection } from '../../components/InfoSection';
import { Logo } from '../../components/Logo';
import { Box, Text } from '../../components/theme';
import { notices } from '../../guideline';
import { useSettings } from '../../stores/StoresContext';
import { SettingsReadNotice } from '../shared/SettingsReadNotice';
import { useReviewStatus } from '../shared/useReviewStatus';
import { useWriteFeedback } from '../shared/useWriteFeedback';

export function DisclaimerScreen() {
  const updateSettings = useSettings((state) => state.updateSettings);
  const reportWrite = useWriteFeedback();
  const reviewStatus = useReviewStatus();
  return (
    <ActionPage
      actionLabel="I understand"
      onAction={() => reportWrite(updateSettings({ disclaimerAccepted: true }))}
    >
      <Box gap="xs" paddingHorizontal="m" marginBottom="xxl">
        <Logo size="large" />
        <Text role="heading" variant="display" marginTop="xxl">
          Bilimark
        </Text>
        <Text variant="lead">{'Newborn jaundice thresholds and\nfollow-up, at the bedside.'}</Text>
      </Box>
      <SettingsReadNotice />
      <Card>
        <InfoSection
          icon="medical-services"
          title="Clinical decision support only"
          detail="For health professionals. It does not replace your clinical judgment."
        />
        <InfoSection
          icon="child-care"
          title={notices.scope}
          detail={`Follows the American Academy of Pediatrics guideline.${reviewStatus && ` ${reviewStatus}.`}`}
        />
        <InfoSection
          icon="lock"
          title="Values stay on this phone"
          detail="Anonymous usage reporting counts which features are used. You can turn it off in Settings."
        />
      </Card>
    </ActionPage>
  );
}
