import {useId, useLayoutEffect} from 'react';
import {OverlayHost} from './overlays/OverlayHost';
import {SheetFrame} from './overlays/SheetFrame';
import {useOverlays} from './overlays/store';

/**
 * A bottom sheet: `visible`, `onClose`, `title`, `overline` and a pinned
 * `footer`. `tall` with `scroll={false}` holds a list of its own. `onClosed` runs
 * once the sheet has gone.
 */
export const Sheet = props => {
  const id = useId();

  useLayoutEffect(() => {
    if (props.visible) {
      useOverlays.setState(({sheets}) => ({sheets: [...sheets, id]}));
      return () =>
        useOverlays.setState(({sheets}) => ({
          sheets: sheets.filter(other => other !== id),
        }));
    }
  }, [id, props.visible]);

  return <SheetFrame {...props} overlay={<OverlayHost sheetId={id} />} />;
};
