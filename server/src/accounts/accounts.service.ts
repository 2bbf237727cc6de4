import {Injectable} from '@nestjs/common';
import {AccountsRepository} from './accounts.repository';

@Injectable()
export class AccountsService {
  constructor(private readonly accountsRepository: AccountsRepository) {}

  deleteAccount(accountId: string): Promise<void> {
    return this.accountsRepository.deleteAccount(accountId);
  }
}
