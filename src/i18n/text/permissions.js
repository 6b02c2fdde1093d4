// A flag such as `task.assign` is also the path of its words.

export const en = {
  areas: {
    task: 'Tasks',
    case: 'Cases',
    finance: 'Finance',
    data: 'Exports',
    admin: 'Administration',
  },
  task: {
    view_all: { name: 'See everyone’s tasks', hint: 'Without it, a person sees only their own.' },
    assign: {
      name: 'Assign and manage tasks',
      hint: 'Create, reassign and cancel tasks, correct positions, and close or reopen cases.',
    },
  },
  case: {
    view_all: {
      name: 'See every case',
      hint: 'Without it, only the cases that a person created or has a task on.',
    },
    create: { name: 'Create and edit cases', hint: 'Includes importing a spreadsheet.' },
    view_parties: {
      name: 'See who the parties are',
      hint: 'Creditors’ and debtors’ names, the amount due, and colleagues’ notes and files.',
    },
  },
  finance: {
    view: { name: 'See finances', hint: 'Totals, charts, and each case’s fees and payments.' },
    edit: { name: 'Enter money', hint: 'Add fees, costs and collections, and reverse them.' },
    collect: {
      name: 'Take payments at the door',
      hint: 'Record a payment with a visit, and give its receipt.',
    },
  },
  data: { export: { name: 'Export data', hint: 'Download, as CSV, whatever the role may see.' } },
  admin: {
    users: {
      name: 'Manage users',
      hint: 'Add, edit and deactivate people, and answer deletion requests.',
    },
    roles: {
      name: 'Manage roles and settings',
      hint: 'Full trust: its holder can give themselves any permission. Includes the audit log.',
    },
  },
  errors: {},
};

/** @type {typeof en} */
export const fr = {
  areas: {
    task: 'Tâches',
    case: 'Dossiers',
    finance: 'Finances',
    data: 'Exports',
    admin: 'Administration',
  },
  task: {
    view_all: {
      name: 'Voir toutes les tâches',
      hint: 'Sans ce droit, on ne voit que les siennes.',
    },
    assign: {
      name: 'Attribuer et gérer les tâches',
      hint: 'Créer, réattribuer et annuler des tâches, corriger des positions, clore ou rouvrir des dossiers.',
    },
  },
  case: {
    view_all: {
      name: 'Voir tous les dossiers',
      hint: 'Sans ce droit, seulement ceux que l’on a créés ou sur lesquels on a une tâche.',
    },
    create: { name: 'Créer et modifier des dossiers', hint: 'Y compris importer un tableau.' },
    view_parties: {
      name: 'Voir l’identité des parties',
      hint: 'Noms des créanciers et des débiteurs, montant dû, notes et fichiers des collègues.',
    },
  },
  finance: {
    view: {
      name: 'Voir les finances',
      hint: 'Totaux, graphiques, honoraires et paiements de chaque dossier.',
    },
    edit: {
      name: 'Saisir des écritures',
      hint: 'Ajouter et extourner des honoraires, des frais et des encaissements.',
    },
    collect: {
      name: 'Encaisser sur place',
      hint: 'Enregistrer un paiement lors d’une visite, et en remettre le reçu.',
    },
  },
  data: {
    export: { name: 'Exporter des données', hint: 'Télécharger en CSV ce que le rôle peut voir.' },
  },
  admin: {
    users: {
      name: 'Gérer les utilisateurs',
      hint: 'Ajouter, modifier et désactiver des comptes, répondre aux demandes de suppression.',
    },
    roles: {
      name: 'Gérer les rôles et les réglages',
      hint: 'Confiance totale : permet de s’accorder n’importe quel droit. Comprend le journal d’audit.',
    },
  },
  errors: {},
};
