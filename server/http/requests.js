import { invalid, notFound } from '../common/index.js';

const WORDING = { error: (issue) => (issue.input === undefined ? 'is required' : undefined) };

function validatorCompiler({ schema, httpPart }) {
  return (input) => {
    const { data, error } = schema.safeParse(input ?? {}, WORDING);
    if (!error) return { value: data };
    // An id that can't exist is as unknown as any other.
    if (httpPart === 'params') return { error: notFound('record') };
    const [{ path, keys = [], message }] = error.issues;
    return { error: invalid([...path, ...keys.slice(0, 1)].join('.') || httpPart, message) };
  };
}

/** Every body is JSON, whatever its content type says, and an empty one means `{}`. */
export function readRequests(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'string' }, (request, body, done) => {
    if (body.trim() === '') return done(null, undefined);
    parseJson(request, body, (error, json) => done(error && invalid('body', 'must be valid JSON'), json));
  });
  app.setValidatorCompiler(validatorCompiler);
}
