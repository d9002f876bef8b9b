import { mapValues } from 'es-toolkit';

// The names that Jira, Asana, Planner, Trello and English, German, French or Spanish spreadsheets use.
// Case, accents, spaces and punctuation are ignored. Among several matching columns the earlier name wins.

function splitLists<Key extends string>(lists: Record<Key, string>): Record<Key, string[]> {
  return mapValues(lists, (list) => list.split(/,\s+/));
}

export const COLUMN_ALIASES = splitLists({
  taskTitle: `task name, task title, card name, task, name, summary, subject, action item, action, activity, item,
    titel, aufgabenname, aufgabe, zusammenfassung, titre, nom de la tâche, tâche, nom, título, tarea`,
  initiativeName: `initiative name, initiative, project name, project, programme, program, title, summary,
    projektname, projekt, titel, nom du projet, projet, nom, titre, iniciativa, proyecto, nombre`,
  description: `card description, task description, notes, details, note, summary, beschreibung, notizen,
    descripción, notas`,
  assignee: `assignee e-mail, assigned to, assignee name, owner e-mail, owner, responsible, members, resource names,
    who, e-mail, zugewiesen an, verantwortlich, verantwortlicher, zuständig, bearbeiter, responsable, assigné à,
    attribué à, asignado a`,
  owner: `owner e-mail, initiative owner, project manager, project lead, lead, leader, manager, responsible,
    assignee, e-mail, verantwortlich, verantwortlicher, projektleiter, responsable, chef de projet`,
  status: `state, progress, stage, list name, list, section/column, section, bucket name, bucket, fortschritt,
    statut, état, progression, estado`,
  due: `due, due on, due by, deadline, end date, finish date, finish, target date, fällig, fällig am, fälligkeit,
    fälligkeitsdatum, termin, frist, échéance, date d'échéance, date limite, fecha límite, vencimiento`,
  estimate: `estimate, estimate h, estimated hours, estimated time, time estimate, original estimate, effort,
    effort hours, effort h, hours, work, aufwand, aufwand h, aufwand std, schätzung, stunden, estimation,
    estimation h, charge, charge h, heures, estimación, horas`,
  completed: `completed at, completed on, completed date, done, complete, due complete, % complete, % completed,
    % done, complete %, percent complete, erledigt, terminé`,
  checklist: 'checklist items, checkliste, liste de contrôle',
  milestone: 'meilenstein, jalon, hito',
  orgUnit: `organisational unit, organizational unit, business unit, unit, department, division, team, abteilung,
    bereich, département, service, direction, departamento`,
  startDate: `start, starts, begin, from, planned start, kick-off, startdatum, beginn, début, date de début, inicio,
    fecha de inicio`,
  endDate: `end, ends, finish, finish date, planned end, to, due date, due, deadline, target date, enddatum, ende,
    fin, date de fin, échéance, fecha de fin`,
  budget: 'budget, total budget, approved budget, planned cost, presupuesto',
});

export const TASK_STATUS_ALIASES = splitLists({
  todo: `open, new, not started, backlog, planned, pending, ready, reopened, selected for development, offen, neu,
    nicht begonnen, zu erledigen, à faire, non démarré, non commencé, pendiente, por hacer`,
  in_progress: `doing, started, active, ongoing, wip, working on it, in review, review, testing, in arbeit,
    in bearbeitung, laufend, en cours, en curso, en progreso`,
  blocked:
    'on hold, waiting, stuck, paused, impeded, blockiert, wartet, bloqué, bloquée, en attente, bloqueado',
  done: `complete, completed, closed, resolved, finished, erledigt, fertig, abgeschlossen, terminé, terminée, fait,
    hecho, completado`,
});

export const COMPLETION_WORDS = splitLists({
  done: 'yes, y, true, x, done, complete, completed, ja, wahr, erledigt, oui, vrai, sí, verdadero, ✓, ✔, ✅, ☑',
  open: 'no, n, false, open, nein, falsch, offen, non, faux, falso, ☐',
});

export const INITIATIVE_STATUS_ALIASES = splitLists({
  draft:
    'new, idea, proposed, planned, planning, not started, entwurf, geplant, brouillon, planifié, borrador',
  active: `in progress, open, started, ongoing, running, on track, at risk, off track, aktiv, laufend, in arbeit,
    actif, en cours, activo, en curso`,
  on_hold:
    'paused, suspended, blocked, waiting, pausiert, angehalten, en pause, en attente, suspendu, en pausa',
  closed:
    'done, complete, completed, finished, cancelled, canceled, abgeschlossen, beendet, terminé, clos, cerrado',
});
