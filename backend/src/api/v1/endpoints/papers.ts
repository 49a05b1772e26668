import type { Endpoints } from '../../endpoints';

export const papersEndpoints: Endpoints = async () => {};
