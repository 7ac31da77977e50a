export const toggled = (list, member) =>
  list.includes(member) ? list.filter((each) => each !== member) : [...list, member];
