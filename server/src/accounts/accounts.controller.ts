import {Controller, Delete, HttpCode, HttpStatus} from '@nestjs/common';
import {ApiBearerAuth, ApiNoContentResponse} from '@nestjs/swagger';
import type {AuthenticatedDevice} from '../auth/authenticated-device';
import {CurrentDevice} from '../auth/current-device.decorator';
import {ApiErrorResponses} from '../errors/api-error-responses.decorator';
import {AccountsService} from './accounts.service';

@Controller('account')
@ApiBearerAuth()
export class AccountsController {
  constructor(private readonly accountsService: AccountsService) {}

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse({description: 'The account, its records and its tokens are erased.'})
  @ApiErrorResponses('invalidToken', 'rateLimitExceeded', 'internalError')
  deleteAccount(@CurrentDevice() device: AuthenticatedDevice): Promise<void> {
    return this.accountsService.deleteAccount(device.accountId);
  }
}
