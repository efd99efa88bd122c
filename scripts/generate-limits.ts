import { readFileSync, writeFileSync } from 'node:fs';

import { mapValues, pick, pickBy } from 'es-toolkit';

const OPENAPI_PATH = 'server/openapi.json';
const OUTPUT_PATH = 'lib/api/generated/limits.ts';
const LIMIT_KEYWORDS = ['maxLength', 'minimum', 'maximum', 'maxItems'] as const;

interface JsonSchema extends Partial<Record<(typeof LIMIT_KEYWORDS)[number], number>> {
  properties?: Record<string, JsonSchema>;
  items?: JsonSchema;
}

function extractNestedLimits(schemas: Record<string, JsonSchema>): object {
  return pickBy(mapValues(schemas, extractLimits), (limits) => Object.keys(limits).length > 0);
}

function extractLimits(schema: JsonSchema): object {
  const nestedSchemas = schema.items ? { items: schema.items } : (schema.properties ?? {});
  return { ...pick(schema, LIMIT_KEYWORDS), ...extractNestedLimits(nestedSchemas) };
}

const { components } = JSON.parse(readFileSync(OPENAPI_PATH, 'utf8'));
const limits = JSON.stringify(extractNestedLimits(components.schemas));
writeFileSync(
  OUTPUT_PATH,
  `// Generated from ${OPENAPI_PATH} by \`npm run generate:api\`.\nexport const LIMITS = ${limits} as const;\n`,
);
