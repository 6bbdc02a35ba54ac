import {newReportSchema} from '@equestrian/rules';
import {api} from '../../api';
import {useApiForm} from '../useApiForm';

export const useReportForm = (target, onSuccess) =>
  useApiForm({
    schema: newReportSchema,
    defaultValues: {...target, reason: '', details: ''},
    send: (report, options) => api.post('/reports', report, options),
    onSuccess,
  });
