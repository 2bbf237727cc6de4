import type {NestExpressApplication} from '@nestjs/platform-express';
import {Test} from '@nestjs/testing';
import request from 'supertest';
import {DataSource} from 'typeorm';
import {createTemporaryDatabase, type TemporaryDatabase} from '../../scripts/support/databases';
import {AppModule} from '../../src/app.module';
import {environmentConfig, parseEnvironment} from '../../src/config/environment.config';
import {configureApp} from '../../src/server';
import {buildAuthKey} from './builders';

/** Runs the application in-process on a database of its own for the enclosing test scope. */
export function setUpTestApp(variables: NodeJS.ProcessEnv = {}) {
  let database: TemporaryDatabase;
  let app: NestExpressApplication;

  beforeAll(async () => {
    database = await createTemporaryDatabase();
    const testingModule = await Test.createTestingModule({imports: [AppModule]})
      .overrideProvider(environmentConfig.KEY)
      .useValue(
        parseEnvironment({
          DATABASE_URL: database.url,
          LOG_LEVEL: 'silent',
          REGISTRATIONS_PER_MINUTE: '10000',
          ...variables,
        }),
      )
      .compile();
    app = testingModule.createNestApplication({bodyParser: false});
    configureApp(app);
    await app.listen(0, '127.0.0.1');
  });

  afterAll(async () => {
    await app?.close();
    await database?.drop();
  });

  function createAgent() {
    return request.agent(app.getHttpServer());
  }

  async function registerDevice(authKey = buildAuthKey()) {
    const {body} = await createAgent()
      .post('/devices')
      .send({authKey, shouldCreateAccount: true})
      .expect(201);
    const agent = createAgent().auth(body.token, {type: 'bearer'});
    return {
      authKey,
      token: body.token,
      agent,
      pullPage: (since?: string) => agent.get('/sync').query({since}),
      pushRecords: (records: unknown, since?: string) => agent.post('/sync').send({since, records}),
    };
  }

  return {
    createAgent,
    registerDevice,
    executeSql: (sql: string, parameters?: unknown[]) => app.get(DataSource).query(sql, parameters),
    dropDatabase: () => database.drop(),
  };
}
