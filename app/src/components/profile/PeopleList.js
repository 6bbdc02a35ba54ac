import {PagedList} from '../base';
import {PersonRow} from './PersonRow';

const renderPerson = ({item}) => <PersonRow person={item} />;

/** A PagedList of people. */
export const PeopleList = props => (
  <PagedList gap={0} renderItem={renderPerson} {...props} />
);
