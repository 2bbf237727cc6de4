import {createZodDto} from 'nestjs-zod';
import {z} from 'zod';
import {errorCodeSchema} from './error-code';

const errorResponseSchema = z
  .object({
    code: errorCodeSchema,
    message: z.string().describe('Details for developers. The wording can change.'),
  })
  .meta({id: 'ErrorResponse'});

export class ErrorResponseDto extends createZodDto(errorResponseSchema) {}
