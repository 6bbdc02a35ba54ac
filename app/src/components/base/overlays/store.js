import {create} from 'zustand';

/**
 * `sheets` are the ids of those open, topmost last, and `leaving` has an id
 * for each that is still sliding away.
 */
export const useOverlays = create(() => ({
  sheets: [],
  leaving: [],
  dialog: null,
  toast: null,
}));

let lastId = 0;

/** Resolves once the dialog has left the screen: with its answer, if it got one. */
export const showDialog = (Content, props) =>
  new Promise(resolve => {
    useOverlays.getState().dialog?.resolve();
    useOverlays.setState({dialog: {id: ++lastId, Content, props, resolve}});
  });

export function showToast(toast) {
  useOverlays.setState({toast: {id: ++lastId, ...toast}});
}

/** Clears the 'dialog' or the 'toast', unless a newer one has replaced it. */
export const clearOverlay = (kind, id) =>
  useOverlays.setState(state =>
    state[kind]?.id === id ? {[kind]: null} : state,
  );
