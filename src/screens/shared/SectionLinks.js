import { LinkSection } from '../../components/LinkSection';
import { useSectionLinks } from './useSectionLinks';

/** A card row for each guideline section. */
export function SectionLinks({ sections }) {
  const { openSection, offlineSheet } = useSectionLinks();
  return (
    <>
      {sections.map((section) => (
        <LinkSection
          key={section.id}
          role="link"
          icon="open-in-new"
          title={`Guideline: ${section.title.toLowerCase()}`}
          onPress={() => openSection(section)}
        />
      ))}
      {offlineSheet}
    </>
  );
}
