import {createContext, useContext, useMemo, useState} from 'react';
import {removeLine, upsertLine} from '../sheets/lines';

const DraftContext = createContext(null);
const DraftActionsContext = createContext(null);

/** Holds the unsaved sheet that the Sheet Editor and the Line Editor share. */
export const DraftProvider = ({children}) => {
  const [draft, setDraft] = useState(null);

  const actions = useMemo(() => {
    const changeSheet = getChanges =>
      setDraft(({sheet}) => ({
        sheet: {...sheet, ...getChanges(sheet)},
        isDirty: true,
      }));
    return {
      openDraft: sheet => setDraft({sheet, isDirty: false}),
      updateDraft: changes => changeSheet(() => changes),
      saveLine: line =>
        changeSheet(({lines}) => ({lines: upsertLine(lines, line)})),
      deleteLine: line =>
        setDraft(({sheet}) => ({
          sheet: {...sheet, lines: removeLine(sheet.lines, line.id)},
          isDirty: true,
          deletion: {line, previousLines: sheet.lines},
        })),
    };
  }, []);

  return (
    <DraftActionsContext.Provider value={actions}>
      <DraftContext.Provider value={draft}>{children}</DraftContext.Provider>
    </DraftActionsContext.Provider>
  );
};

/**
 * @returns {{sheet: object, isDirty: boolean, deletion: ?object}} `deletion` is
 *   `{line, previousLines}` if the latest change deleted a line.
 */
export const useDraft = () => useContext(DraftContext);

export const useDraftActions = () => useContext(DraftActionsContext);
