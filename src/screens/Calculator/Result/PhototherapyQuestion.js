import { Button } from '../../../components/Button';
import { Box, Text } from '../../../components/theme';
import { useAnnouncement } from '../../../components/useAnnouncement';

const QUESTIONS = {
  start: {
    title: 'Was phototherapy started?',
    answers: {
      startedAtSample: 'Yes, at the time of this sample',
      startedLater: 'Yes, later',
      unchanged: 'No, not started',
    },
  },
  stop: {
    title: 'Was phototherapy stopped?',
    answers: { stopped: 'Yes, it was stopped', unchanged: 'No, it is still on' },
  },
};

export function PhototherapyQuestion({ questionName, onAnswer, onCancel }) {
  const { title, answers } = QUESTIONS[questionName];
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
