// Hermes lacks Intl.PluralRules.
import 'intl-pluralrules';
