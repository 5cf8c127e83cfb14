import { Notice } from '../../components/Notice';
import { useSettings } from '../../stores/StoresContext';

export function SettingsReadNotice() {
  const hasFailed = useSettings(({ status, isCorrupt }) => status === 'unreadable' || isCorrupt);
  if (!hasFailed) return null;
  return (
    <Notice
      title="Your settings could not be read"
      detail="The defaults were used instead. Check the unit and the guideline edition."
    />
  );
}
