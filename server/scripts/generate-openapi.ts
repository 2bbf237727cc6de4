import {readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {parseArgs} from 'node:util';
import {NestFactory} from '@nestjs/core';
import {DocumentBuilder, type OpenAPIObject, SwaggerModule} from '@nestjs/swagger';
import {cleanupOpenApiDoc} from 'nestjs-zod';
import {AppModule} from '../src/app.module';
import {SERVER_DIRECTORY} from './support/dev-environment';
import {runScript} from './support/run-script';

const OUTPUT_PATH = join(SERVER_DIRECTORY, 'openapi.json');

async function createDocument(): Promise<OpenAPIObject> {
  // Preview mode instantiates no provider, so it needs neither configuration nor a database.
  const app = await NestFactory.create(AppModule, {preview: true, logger: ['error']});
  const baseDocument = new DocumentBuilder()
    .setOpenAPIVersion('3.1.0')
    .setTitle('Cashfold sync API')
    .setDescription('Stores end-to-end-encrypted records for the devices of an anonymous account.')
    .setVersion('1')
    .addBearerAuth({type: 'http', bearerFormat: 'opaque'})
    .build();
  const document = cleanupOpenApiDoc(
    SwaggerModule.createDocument(app, baseDocument, {
      operationIdFactory: (_controllerName, methodName) => methodName,
    }),
  );
  await app.close();
  return document;
}

async function generateOpenApi(): Promise<void> {
  const {values: options} = parseArgs({options: {check: {type: 'boolean'}}});
  const json = `${JSON.stringify(await createDocument(), null, 2)}\n`;
  if (!options.check) {
    await writeFile(OUTPUT_PATH, json);
  } else if (json !== (await readFile(OUTPUT_PATH, 'utf8'))) {
    throw new Error('server/openapi.json is stale. Run `npm run openapi:generate` in server/.');
  }
}

runScript(generateOpenApi);
