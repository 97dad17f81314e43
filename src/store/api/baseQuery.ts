import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import type { ApiFailure } from '../../utils/apiFailure';
import { sendRequest, type ApiRequest } from './sendRequest';

export const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiFailure> = (request, context) =>
  sendRequest(request, context);
