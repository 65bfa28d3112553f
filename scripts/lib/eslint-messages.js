// Every text that a rider sees comes from the catalogue.
import lingui from 'eslint-plugin-lingui';

const NOT_FOR_RIDERS = {
  // Ids, paths, colours and the like: no spaces, and not a capitalised word.
  ignore: [
    '^(?!\\W*[A-Z][a-z-]+\\W*$)\\S+$',
    '^(PRAGMA |SELECT |translate\\(|\\([a-z-]+: )',
    'rgba\\(',
    'sans-serif$',
    '^M\\d',
    '^--[a-z-]+ <[a-z]+>$',
    '^(Lucide|Timezone Boundary Builder)$',
  ],
  ignoreNames: [
    'key',
    'id',
    'type',
    'recordType',
    'initialRouteName',
    'fontFamily',
    'preserveAspectRatio',
    'testID',
  ],
  ignoreFunctions: [
    'i18n.t',
    'Error',
    'RangeError',
    'Symbol',

    'navigation.*',
    'StackActions.*',
    '*.includes',
    '*.startsWith',
  ],
};

/** XML, SQL, HTTP, and the names of elements in KML and TCX. */
const FOR_MACHINES = [
  '<[?/]?[a-zA-Z]',
  '^\\s*(PRAGMA|BEGIN|WHERE|CREATE|INSERT|DELETE|DROP) ',
  '^(lat|lon)=',
  '^Bearer\\b',
  '^(Activity|Cadence|Course|Document|Folder|Lap|Name|Notes|Placemark|Point|Polygon|Speed|Sport|Time|Track|Trackpoint|Value|Watts)$',
];

const MESSAGE = 'CallExpression[callee.object.name="i18n"][callee.property.name="t"]';
const WORD_PROPS =
  '/^(label|aria-label|accessibilityLabel|title|subtitle|message|footer|note|detail|placeholder)$/';

const BANNED = [
  [`${MESSAGE}:not(:function *)`, 'The language is not known while modules load. Call it from a function.'],
  [
    `${MESSAGE}:not([arguments.0.type=/^(Literal|ObjectExpression)$/])`,
    'Only a literal reaches the catalogue. Use placeholders.',
  ],
  // The plugin cannot tell these single words from ids.
  [
    [
      'JSXText[value=/[a-z]/i]',
      `:matches(JSXAttribute[name.name=${WORD_PROPS}], Property[key.name=${WORD_PROPS}]) > Literal[value=/^[a-z]+$/]`,
      ':not(NewExpression, Property[key.name="id"]) > TemplateLiteral > TemplateElement[value.raw=/^ [a-z]{2}|[a-z]{2} $/]',
    ].join(', '),
    'Put the whole sentence in i18n.t.',
  ],
  [
    'CallExpression[callee.property.name="split"] > Literal[value=" "]',
    'Numbers and units hold spaces in some languages. Use format.parts.',
  ],
];

export const messages = {
  files: ['apps/{cli,mobile}/src/**/*.{ts,tsx}', 'packages/messages/src/**'],
  plugins: { lingui },
  rules: {
    'lingui/no-unlocalized-strings': ['error', NOT_FOR_RIDERS],
    'no-restricted-syntax': ['error', ...BANNED.map(([selector, message]) => ({ selector, message }))],
  },
};

/** Core and the logbook cannot import the catalogue, so a text there has to become a code. */
export const codesOnly = {
  files: ['packages/{core,logbook}/src/**/*.ts'],
  plugins: { lingui },
  rules: {
    'lingui/no-unlocalized-strings': [
      'error',
      { ...NOT_FOR_RIDERS, ignore: [...NOT_FOR_RIDERS.ignore, ...FOR_MACHINES] },
    ],
  },
};
