import type { Endpoints } from '../../endpoints';

export const importsEndpoints: Endpoints = async () => {};
