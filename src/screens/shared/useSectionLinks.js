import { useState } from 'react';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useServices } from '../../services/ServicesContext';
import { useCopyText } from './useCopyText';

function OfflineSheet({ section, onClose }) {
  const copyText = useCopyText();

  function handleCopy() {
    onClose();
    copyText(section.title, 'Section title copied');
  }

  return (
    <Sheet
      icon="wifi-off"
      title="Links need a connection"
      detail={`Copy “${section.title}” to look it up later. Where to look: ${section.location}.`}
      onClose={onClose}
    >
      <Button
        isLarge
        variant="filled"
        icon="content-copy"
        label="Copy section title"
        onPress={handleCopy}
      />
      <Button isLarge label="Close" onPress={onClose} />
    </Sheet>
  );
}

/** Opens guideline sections in the browser. The caller renders `offlineSheet`. */
export function useSectionLinks() {
  const { isConnected, openUrl } = useServices();
  const [failedSection, setFailedSection] = useState(null);

  async function openSection(section) {
    try {
      // Opening a URL succeeds in airplane mode, so connectivity is checked first.
      if (await isConnected()) await openUrl(section.url);
      else setFailedSection(section);
    } catch {
      setFailedSection(section);
    }
  }

  const offlineSheet = failedSection && (
    <OfflineSheet section={failedSection} onClose={() => setFailedSection(null)} />
  );
  return { openSection, offlineSheet };
}
