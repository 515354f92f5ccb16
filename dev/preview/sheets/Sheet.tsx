import type { ReactElement, ReactNode } from 'react';

import './sheet.css';

interface SheetProps {
  title: string;
  closeLabel: string;
  onClose(): void;
  children: ReactNode;
}

function openDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function Sheet({ title, closeLabel, onClose, children }: SheetProps): ReactElement {
  return (
    <dialog
      ref={openDialog}
      className="sheet"
      aria-label={title}
      closedby="any"
      onClose={() => onClose()}
    >
      <header>
        <h2>{title}</h2>
        <button onClick={() => onClose()}>{closeLabel}</button>
      </header>
      {children}
    </dialog>
  );
}
