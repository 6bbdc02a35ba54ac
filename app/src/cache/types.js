// For a type that shows only a name, with no record to pick out.
const namedOnly = () => [];

/**
 * The first word of a query's key is the type of the records that it holds, as
 * ids are unique only within a type. This table says which other types' records
 * a record shows, and how to pick them out of it.
 */
export const SHOWS = {
  posts: {people: post => post.author, horses: post => post.horses},
  comments: {people: comment => comment.author},
  horses: {people: horse => horse.owner},
  classes: {people: lesson => lesson.trainer},
  registrations: {people: registration => registration.user},
  groups: {people: group => group.centre},
  groupInvitations: {people: group => group.centre},
  members: {people: member => member},
  sharers: {people: sharer => sharer},
  reports: {people: report => [report.reporter, report.content.author]},
  credits: {people: ({trainer, buyer, user}) => [trainer, buyer, user]},
  notices: {people: notice => notice.actors, horses: namedOnly},
  pedigree: {horses: namedOnly},
  rides: {horses: namedOnly},
  advisers: {horses: namedOnly},
};
