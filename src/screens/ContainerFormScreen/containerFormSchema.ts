import {z} from 'zod';

import {CONTAINER_COLORS, CONTAINER_ICONS, type ContainerInput} from '@domain/ledger/container';
import {findContainerNameError} from '@domain/ledger/containerName';
import {parseAmount} from '@domain/money/parseMoney';

/** The message of each issue is an error code. */
export function createContainerFormSchema(otherNames: string[], locale: string) {
  return z
    .object({
      name: z.string(),
      currencyCode: z.string(),
      goalText: z.string(),
      icon: z.enum(CONTAINER_ICONS),
      color: z.enum(CONTAINER_COLORS),
    })
    .transform(({goalText, ...fields}, context): ContainerInput => {
      const nameErrorCode = findContainerNameError(fields.name, otherNames);
      if (nameErrorCode !== null) {
        context.addIssue({code: 'custom', path: ['name'], message: nameErrorCode});
      }

      const goal = parseAmount(goalText, fields.currencyCode, locale);
      if (!goal.isValid && goal.error.code !== 'amountEmpty') {
        context.addIssue({code: 'custom', path: ['goalText'], message: goal.error.code});
      }
      return {...fields, goalMinor: goal.isValid && goal.amountMinor > 0 ? goal.amountMinor : null};
    });
}

export type ContainerFormValues = z.input<ReturnType<typeof createContainerFormSchema>>;
