import { createContext, useContext, useState } from 'react';

const DialogContext = createContext(null);

/** Serves questions in the app's own style. `Dialog` draws one. */
export function DialogProvider({ Dialog, children }) {
  const [open, setOpen] = useState(null);
  const ask = (question) => new Promise((resolve) => setOpen({ question, resolve }));

  function answer(confirmed) {
    open.resolve(confirmed);
    setOpen(null);
  }

  return (
    <DialogContext value={ask}>
      {children}
      {open && <Dialog {...open.question} onAnswer={answer} />}
    </DialogContext>
  );
}

/** `ask({title, lines?, confirm, cancel?})` resolves to whether the courier confirmed. */
export const useDialog = () => useContext(DialogContext);
