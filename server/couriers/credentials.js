import { z } from 'zod';
import { MAX_LOGIN_LENGTH, MAX_PASSWORD_LENGTH } from '../../rules/index.js';
import { text } from '../http/fields.js';

export const credentials = {
  login: text(MAX_LOGIN_LENGTH),
  password: z.string().min(1, 'must not be empty').max(MAX_PASSWORD_LENGTH),
};
