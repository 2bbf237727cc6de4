import {Module} from '@nestjs/common';
import {AccountsModule} from '../accounts/accounts.module';
import {DevicesModule} from '../devices/devices.module';
import {RecordsRepository} from './records.repository';
import {SyncController} from './sync.controller';
import {SyncService} from './sync.service';

@Module({
  imports: [AccountsModule, DevicesModule],
  controllers: [SyncController],
  providers: [SyncService, RecordsRepository],
})
export class SyncModule {}
