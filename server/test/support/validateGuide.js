import {readFileSync} from 'node:fs';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import {parse} from 'yaml';

const {schemas} = parse(
  readFileSync(new URL('../../openapi.yaml', import.meta.url), 'utf8'),
).components;

const resolveSchema = schema =>
  schema.$ref ? schemas[schema.$ref.split('/').at(-1)] : schema;

/** Inlines references and forbids undeclared properties, which requires merging each `allOf` of objects. */
function toStrictSchema(reference) {
  const {allOf, ...schema} = resolveSchema(reference);
  if (allOf) {
    const parts = allOf.map(resolveSchema);
    if (parts.length === 1) {
      return toStrictSchema(parts[0]);
    }
    return toStrictSchema({
      type: 'object',
      required: parts.flatMap(part => part.required),
      properties: Object.assign({}, ...parts.map(part => part.properties)),
    });
  }
  if (schema.items) {
    return {...schema, items: toStrictSchema(schema.items)};
  }
  if (schema.properties) {
    const properties = Object.entries(schema.properties).map(
      ([name, property]) => [name, toStrictSchema(property)],
    );
    return {
      ...schema,
      properties: Object.fromEntries(properties),
      additionalProperties: false,
    };
  }
  return schema;
}

const validateSchema = addFormats(new Ajv({allErrors: true})).compile(
  toStrictSchema(schemas.Guide),
);

/** Returns the violations of the `Guide` schema in openapi.yaml. */
export function validateGuide(guide) {
  return validateSchema(guide) ? [] : validateSchema.errors;
}
