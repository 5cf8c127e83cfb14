import { useState } from 'react';
import { fillTemplate } from '../../advice/fillTemplate';
import { Card, SECTION_PROPS } from '../../components/Card';
import { SegmentedControl } from '../../components/Form/SegmentedControl';
import { GroupHeading } from '../../components/GroupHeading';
import { Icon } from '../../components/Icon';
import { Screen, ScrollColumn } from '../../components/Screen';
import { Box, Text } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { editions, sections } from '../../guideline';
import { useInput, useUnit } from '../../stores/StoresContext';
import { EDITION_OPTIONS } from '../shared/options';
import { useSectionLinks } from '../shared/useSectionLinks';

function SectionRow({ section, unit, onPress }) {
  return (
    <Touchable {...SECTION_PROPS} role="link" flexDirection="row" gap="l" onPress={onPress}>
      <Box flex={1} gap="xxs">
        <Text variant="bodyStrong">{section.title}</Text>
        <Text variant="secondary">{fillTemplate(section.summary, unit)}</Text>
        <Text variant="captionStrong" color="primary" marginTop="xxs">
          {section.location}
        </Text>
      </Box>
      <Icon name="open-in-new" />
    </Touchable>
  );
}

export function GuidelineSectionsScreen() {
  // Browsing the other edition here leaves the Calculator's edition unchanged.
  const [edition, setEdition] = useState(useInput('edition'));
  const unit = useUnit();
  const { openSection, offlineSheet } = useSectionLinks();
  return (
    <Screen title="Guideline">
      <ScrollColumn>
        <SegmentedControl
          label="Edition to read"
          options={EDITION_OPTIONS}
          value={edition}
          onChange={setEdition}
        />
        <GroupHeading>{editions[edition].title}</GroupHeading>
        <Card>
          {sections
            .filter((section) => section.edition === edition)
            .map((section) => (
              <SectionRow
                key={section.id}
                section={section}
                unit={unit}
                onPress={() => openSection(section)}
              />
            ))}
        </Card>
        <Text variant="caption" textAlign="center" marginTop="xs">
          If a link opens at the top of the article, look for the part named under its summary.
          {edition === 'current' && ' KAS is a key action statement.'}
        </Text>
      </ScrollColumn>
      {offlineSheet}
    </Screen>
  );
}
