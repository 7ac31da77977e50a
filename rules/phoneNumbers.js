/** Only the digits are dialled. A trunk zero in brackets is not dialled after a country code. */
export const diallingLink = (number) =>
  `tel:${number.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^+\d]/g, '')}`;
