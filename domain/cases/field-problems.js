/** What can be wrong with a case's field. The app says it, and so does the file of rows left out. */
export const FRENCH_FIELD_PROBLEMS = {
  required: 'Ce champ est obligatoire.',
  too_short: 'Saisissez au moins {{limit}} caractères.',
  too_long: 'Saisissez au plus {{limit}} caractères.',
  control_characters: 'Le texte contient un caractère de contrôle.',
  amount_invalid: 'Saisissez un montant tel que 1 250,50.',
  amount_negative: 'Un montant ne peut pas être négatif.',
  amount_decimals: 'Un montant a au plus deux décimales. Écrivez 1250 ou 1 250,00.',
  amount_too_large: 'Un montant ne peut pas dépasser 9 999 999 999,99.',
  reference_taken: 'Un autre dossier porte déjà cette référence.',
};
