import {useState} from 'react';
import {clearOverlay, useOverlays} from './store';
import {Toast} from './Toast';
import {NATIVE_DISMISSAL_MS} from './usePresence';

/**
 * Shows the current dialog and toast. The app has one host and each Sheet
 * another, and the topmost acts: iOS presents a modal only from inside the one
 * on screen.
 */
export const OverlayHost = ({sheetId}) => {
  const {sheets, dialog, toast} = useOverlays();

  if (sheets.at(-1) !== sheetId) {
    return null;
  }
  return (
    <>
      {toast && (
        <Toast key={toast.id} {...toast} overSheet={sheets.length > 0} />
      )}
      {dialog && <Dialog key={dialog.id} {...dialog} />}
    </>
  );
};

const Dialog = ({id, Content, props, resolve}) => {
  const [outcome, setOutcome] = useState(null);
  const answer = value => setOutcome(first => first ?? {value});

  const finish = () => {
    if (outcome) {
      clearOverlay('dialog', id);
      // The answer may open a native picker, which iOS would drop before then.
      setTimeout(() => resolve(outcome.value), NATIVE_DISMISSAL_MS);
    }
  };

  return (
    <Content
      {...props}
      answer={answer}
      sheet={{visible: !outcome, onClose: () => answer(), onClosed: finish}}
    />
  );
};
