import type { FastifyInstance } from 'fastify';
import type { Job } from '../jobs/job';
import type { ResourceRegistry } from '../resources/resource';

/** What one directory under modules/ adds to the server. Plain resource routes need no entry. */
export interface ServerModule {
  resources?: ResourceRegistry;
  registerRoutes?(app: FastifyInstance): void;
  jobs?: readonly Job[];
}
