import type * as z from 'zod';
import type { Translate } from './translate';

/**
 * Words a zod issue for the person who typed the value. A refinement names its own message:
 * `.refine(test, { params: { text: 'team.numberTaken' } })`; other params fill the placeholders.
 */
export const issueWords =
  (t: Translate): z.core.$ZodErrorMap =>
  (issue) => {
    switch (issue.code) {
      case 'too_small': {
        const count = Number(issue.minimum);
        if (issue.origin === 'string') return t('field.required');
        return t(issue.origin === 'array' ? 'field.tooFew' : 'field.tooSmall', { count });
      }
      case 'too_big': {
        const count = Number(issue.maximum);
        if (issue.origin === 'string') return t('field.tooLong', { count });
        return t(issue.origin === 'array' ? 'field.tooMany' : 'field.tooBig', { count });
      }
      case 'invalid_type':
        return t(typeof issue.input === 'number' ? 'field.wholeNumber' : 'field.required');
      case 'custom':
        return t(issue.params?.text ?? 'field.invalid', issue.params);
      default:
        return t('field.invalid');
    }
  };
