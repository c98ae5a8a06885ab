import { afterAll } from 'vitest';
import { stopTestServers } from '.';
import { removeCertificates } from './certificates';

afterAll(removeCertificates);
afterAll(stopTestServers);
