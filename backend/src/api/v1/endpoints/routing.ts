import type { Endpoints } from '../../endpoints';

export const routingEndpoints: Endpoints = async () => {};
