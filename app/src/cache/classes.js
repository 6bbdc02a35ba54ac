export const classKeys = {
  all: ['classes'],
  list: when => ['classes', 'list', when],
  diary: ['classes', 'diary'],
  byTrainer: trainerId => ['classes', 'trainer', trainerId],
  one: classId => ['classes', 'one', classId],
};

export const registrationKeys = {
  all: ['registrations'],
  ofClass: classId => ['registrations', classId],
};
