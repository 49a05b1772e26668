import type { Endpoints } from '../../endpoints';

export const mapEndpoints: Endpoints = async () => {};
