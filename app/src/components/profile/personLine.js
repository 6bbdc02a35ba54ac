import {i18n} from '../../i18n';

/** "@fern_hollow · Trainer", with "Demo" after a demo account. */
export const personLine = ({handle, type, demo}) =>
  i18n.t(demo ? 'profile.demoLine' : 'profile.line', {
    handle,
    type: i18n.t(`auth.types.${type}.title`),
  });

export const disciplineName = discipline =>
  i18n.t(`profile.disciplines.${discipline}`);
