import { useServices } from '../../services/ServicesContext';
import { useShowMessage } from '../../stores/StoresContext';

/** Returns a function that copies `text`, then shows `confirmation` or the failure. */
export function useCopyText() {
  const { copyText } = useServices();
  const showMessage = useShowMessage();
  return async (text, confirmation) => {
    const isCopied = await copyText(text).catch(() => false);
    showMessage(isCopied ? confirmation : 'Could not copy. Try again.');
  };
}
