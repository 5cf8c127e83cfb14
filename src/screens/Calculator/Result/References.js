import { useNavigation } from '@react-navigation/native';
import { describeEncephalopathy } from '../../../advice/buildAdvice';
import { BulletList } from '../../../components/BulletList';
import { Disclosure } from '../../../components/Disclosure';
import { LinkSection } from '../../../components/LinkSection';
import { Text } from '../../../components/theme';
import { useCalculation, useInput, useSettledCalculation } from '../../../stores/StoresContext';
import { SectionLinks } from '../../shared/SectionLinks';
import { useEarlierValueSheet } from '../Form/EarlierValueSheet';

function Checklist({ title, introduction, items, footnote }) {
  return (
    <Disclosure title={title}>
      <Text variant="secondary">{introduction}</Text>
      <BulletList items={items} />
      {footnote && <Text variant="secondary">{footnote}</Text>}
    </Disclosure>
  );
}

function HomePhototherapy() {
  const checklist = useCalculation(({ advice }) => advice?.homePhototherapy ?? null);
  return checklist && <Checklist {...checklist} />;
}

function LinkedSections() {
  return <SectionLinks sections={useSettledCalculation(({ advice }) => advice?.sections ?? [])} />;
}

/** The rows at the end of the card: checklists, earlier values and guideline links. */
export function References() {
  const navigation = useNavigation();
  const { openSheet, sheet } = useEarlierValueSheet();
  return (
    <>
      <Checklist {...describeEncephalopathy(useInput('edition'))} />
      <HomePhototherapy />
      <LinkSection title="Compare with an earlier value" icon="add" onPress={openSheet} />
      <LinkedSections />
      <LinkSection
        title="All guideline sections"
        onPress={() => navigation.navigate('GuidelineSections')}
      />
      {sheet}
    </>
  );
}
