import { Card, CardSection } from '../../components/Card';
import { SegmentedControl } from '../../components/Form/SegmentedControl';
import { Switch } from '../../components/Form/Switch';
import { GroupHeading } from '../../components/GroupHeading';
import { WrappingRow } from '../../components/Row';
import { Screen, ScrollColumn } from '../../components/Screen';
import { Box, Text } from '../../components/theme';
import { editions, notices } from '../../guideline';
import { hasPatientInputs } from '../../inputs/calculatorInputs';
import { useCalculator, useSettings } from '../../stores/StoresContext';
import { UNIT_OPTIONS } from '../shared/options';
import { SettingsReadNotice } from '../shared/SettingsReadNotice';
import { useWriteFeedback } from '../shared/useWriteFeedback';
import { About } from './About';

const CHOICES = [
  { name: 'defaultUnit', label: 'Unit', options: UNIT_OPTIONS },
  {
    name: 'defaultEdition',
    label: 'Guideline',
    options: Object.entries(editions).map(([value, { name }]) => ({ value, label: name })),
  },
  {
    name: 'clock24',
    label: 'Time',
    options: [
      { value: true, label: '24-hour' },
      { value: false, label: '12-hour' },
    ],
  },
];

export function SettingsScreen() {
  const { settings, updateSettings } = useSettings((state) => state);
  const isCalculating = useCalculator(({ inputs }) => hasPatientInputs(inputs));
  const reportWrite = useWriteFeedback();
  const changeSetting = (name, value) => reportWrite(updateSettings({ [name]: value }));

  return (
    <Screen title="Settings">
      <ScrollColumn>
        <SettingsReadNotice />
        <GroupHeading>Defaults</GroupHeading>
        <Card>
          {CHOICES.map(({ name, label, options }) => (
            <CardSection key={name} paddingVertical="m">
              <WrappingRow>
                <Text variant="bodyStrong">{label}</Text>
                <SegmentedControl
                  label={label}
                  options={options}
                  value={settings[name]}
                  flexGrow={0}
                  size="setting"
                  onChange={(value) => changeSetting(name, value)}
                />
              </WrappingRow>
            </CardSection>
          ))}
        </Card>
        {isCalculating && (
          <Text variant="caption" marginHorizontal="xs">
            The calculation in progress keeps its unit and guideline. New defaults apply from the
            next baby.
          </Text>
        )}

        <GroupHeading>Privacy</GroupHeading>
        <Card>
          <CardSection flexDirection="row" alignItems="center" gap="l">
            <Box flex={1} gap="xxs">
              <Text variant="bodyStrong">Anonymous usage reporting</Text>
              <Text variant="secondary">
                Sends the feature used, app version, edition and unit. Never values, times or
                labels.
              </Text>
            </Box>
            <Switch
              label="Anonymous usage reporting"
              value={settings.analyticsOn}
              onChange={(value) => changeSetting('analyticsOn', value)}
            />
          </CardSection>
        </Card>

        <GroupHeading>Disclaimer</GroupHeading>
        <Card>
          <CardSection>
            <Text variant="secondary">{notices.disclaimer}</Text>
          </CardSection>
        </Card>

        <GroupHeading>About</GroupHeading>
        <About />
      </ScrollColumn>
    </Screen>
  );
}
