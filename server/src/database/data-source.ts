import dotenv from 'dotenv';
import {DataSource} from 'typeorm';
import {parseEnvironment} from '../config/environment.config';
import {createDatabaseOptions} from './database.options';

dotenv.config({quiet: true});

/** The data source of the TypeORM command line, which runs outside the Nest application. */
export default new DataSource(createDatabaseOptions(parseEnvironment(process.env)));
