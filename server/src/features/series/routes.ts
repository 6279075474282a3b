import {
  idSchema,
  newSeriesSchema,
  seriesCancelSchema,
  seriesEditSchema,
  seriesMoveSchema,
  seriesPlanSchema,
} from '@quorate/core';

import * as answers from '../../http/answers';
import { type Routes, sendCreation } from '../../http/routes';
import { cancelSeries, createSeries, editSeries, previewMove, previewSeries } from './service';

export const registerSeriesRoutes: Routes = (api) => {
  api.post(
    '/series/preview',
    {
      schema: {
        summary: 'List the dates of a repeating meeting, each with its conflicts',
        body: seriesPlanSchema,
        response: { 200: answers.occurrences },
      },
    },
    async (request) => ({
      occurrences: await request.readProject((view) => previewSeries(view, request.body)),
    })
  );

  api.post(
    '/series',
    {
      schema: {
        summary: 'Schedule the dates of a series, all or none',
        body: newSeriesSchema,
        response: answers.creation(answers.meetings),
      },
    },
    (request, reply) =>
      sendCreation(
        reply,
        request.change('plans', (change) => createSeries(change, request.body))
      )
  );

  api.post(
    '/series/:id/preview',
    {
      schema: {
        summary: 'See where an edit would put a date and those after it, each with its conflicts',
        params: idSchema,
        body: seriesMoveSchema,
        response: { 200: answers.movedOccurrences },
      },
    },
    async (request) => ({
      occurrences: await request.readProject((view) =>
        previewMove(view, request.params.id, request.body)
      ),
    })
  );

  api.put(
    '/series/:id',
    {
      schema: {
        summary: 'Edit dates of a series, all or none',
        params: idSchema,
        body: seriesEditSchema,
        response: { 200: answers.meetings },
      },
    },
    (request) =>
      request.change('plans', (change) => editSeries(change, request.params.id, request.body))
  );

  api.post(
    '/series/:id/cancel',
    {
      schema: {
        summary: 'Cancel a date of a series and those after it',
        params: idSchema,
        body: seriesCancelSchema,
        response: { 200: answers.meetings },
      },
    },
    (request) =>
      request.change('plans', (change) => cancelSeries(change, request.params.id, request.body))
  );
};
