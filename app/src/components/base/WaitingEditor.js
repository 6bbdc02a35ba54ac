import {ModalHeader} from './ModalHeader';
import {QueryState} from './QueryState';
import {Screen} from './Screen';

/** Stands in for an editor until `query` has loaded the record that it starts from. */
export const WaitingEditor = ({title, query}) => (
  <Screen surface="white">
    <ModalHeader title={title} />
    <QueryState inset query={query} />
  </Screen>
);
