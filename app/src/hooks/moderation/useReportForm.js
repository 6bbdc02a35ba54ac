import {newReportSchema} from '@equestrian/rules';
import {api} from '../../api';
import {useApiForm} from '../useApiForm';

export const useReportForm = (target, onSuccess) =>
  useApiForm({
    schema: newReportSchema,
    defaultValues: {...target, reason: '', details: ''},
    // It needs no key: sending it again rewords the open report.
    send: report => api.post('/reports', report),
    onSuccess,
  });
