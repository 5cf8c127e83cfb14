import { ActionPage } from '../../components/ActionPage';
import { EmptyState } from '../../components/EmptyState';
import { useCalculatorActions } from '../../stores/StoresContext';

/** The error boundary's fallback. It clears the inputs, which may be what caused the error. */
export function CrashScreen({ resetError }) {
  const { startNewBaby } = useCalculatorActions();

  function restartApp() {
    startNewBaby();
    resetError();
  }

  return (
    <ActionPage actionLabel="Start again" onAction={restartApp}>
      <EmptyState
        icon="error-outline"
        tone="error"
        title="Something went wrong"
        detail="Do not rely on the last result. Start again and enter this baby’s values once more. Your saved History is not affected."
      />
    </ActionPage>
  );
}
