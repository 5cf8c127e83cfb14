import { Button } from '../../../components/Button';
import { Box, Text } from '../../../components/theme';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { phrases } from '../../../guideline';

export function PhototherapyQuestion({ questionName, onAnswer, onCancel }) {
  const { title, answers } = phrases.phototherapyQuestions[questionName];
  useAnnouncement(title);
  return (
    <Box gap="m">
      <Text role="heading" variant="bodyStrong">
        {title}
      </Text>
      {Object.entries(answers).map(([answer, label]) => (
        <Button key={answer} label={label} onPress={() => onAnswer(answer)} />
      ))}
      <Button variant="surface" label="Cancel" onPress={onCancel} />
    </Box>
  );
}
