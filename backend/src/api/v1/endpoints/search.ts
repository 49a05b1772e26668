import type { Endpoints } from '../../endpoints';

export const searchEndpoints: Endpoints = async () => {};
