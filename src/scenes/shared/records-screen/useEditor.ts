import {useState} from 'react';

/** Whether a list's form is open, and on which record: none means a new one. */
export function useEditor<Item>() {
  const [open, setOpen] = useState<{record?: Item} | null>(null);
  return {
    isOpen: open !== null,
    record: open?.record,
    add: () => setOpen({}),
    edit: (record: Item) => setOpen({record}),
    close: () => setOpen(null),
  };
}
