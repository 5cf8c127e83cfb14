import { useNavigation } from '@react-navigation/native';
import { Card, CardSection } from '../../components/Card';
import { Disclosure } from '../../components/Disclosure';
import { LinkSection } from '../../components/LinkSection';
import { Logo } from '../../components/Logo';
import { Box, Text } from '../../components/theme';
import { provenance } from '../../guideline';
import { useServices } from '../../services/ServicesContext';
import { useReviewStatus } from '../shared/useReviewStatus';

export function About() {
  const navigation = useNavigation();
  const { appVersion } = useServices();
  return (
    <Card>
      <CardSection flexDirection="row" alignItems="center" gap="l">
        <Logo size="medium" />
        <Box flex={1} gap="xxs">
          <Text variant="bodyStrong">Bilimark {appVersion}</Text>
          <Text variant="secondary">{useReviewStatus()}</Text>
        </Box>
      </CardSection>
      <Disclosure title="Sources of the tables">
        {provenance.sources.map(({ title, citation, method }) => (
          <Box key={title} gap="xxs">
            <Text variant="label">{title}</Text>
            <Text variant="secondary">
              {citation} {method}
            </Text>
          </Box>
        ))}
        <Text variant="caption">
          Table version {provenance.tableVersion}. Bilimark is not made or endorsed by the American
          Academy of Pediatrics.
        </Text>
      </Disclosure>
      <LinkSection
        title="Guideline sections"
        onPress={() => navigation.navigate('GuidelineSections')}
      />
    </Card>
  );
}
